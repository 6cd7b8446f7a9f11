/** In the order of the bar. */
export const TABS = [
    { route: "index", name: "alarm", icon: "alarm" },
    { route: "sleep", name: "sleep", icon: "moon" },
    { route: "energy", name: "energy", icon: "sunny" },
    { route: "profile", name: "profile", icon: "person" }
];
