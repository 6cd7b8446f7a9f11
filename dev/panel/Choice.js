/** `options` are values, or `[value, text]` pairs. */
const Choice = ({ label, value, options, onChange }) => {
    const pairs = options.map((each) => (Array.isArray(each) ? each : [each, each]));
    return (
        <label className="dev-row">
            <span>{label}</span>
            <select
                value={JSON.stringify(value)}
                onChange={({ target }) => onChange(JSON.parse(target.value))}
            >
                {pairs.map(([option, text]) => (
                    <option key={text} value={JSON.stringify(option)}>
                        {text}
                    </option>
                ))}
            </select>
        </label>
    );
};

export default Choice;
