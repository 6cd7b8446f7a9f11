/** A copy of an object with each function replaced by `change(method, name)`. */
export const mapMethods = (object, change) =>
    Object.fromEntries(
        Object.entries(object).map(([name, member]) => [
            name,
            typeof member === "function" ? change(member, name) : member
        ])
    );
