import Choice from "./Choice";
import PhoneChoice from "./PhoneChoice";
import { usePhone } from "./usePhone";

const PRETEND = [
    ["granted", "Granted"],
    ["denied", "Denied"],
    ["undetermined", "Not asked, will allow"],
    ["refusing", "Not asked, will refuse"]
];
const REAL = [["browser", "Ask the browser"], ...PRETEND];

const PERMISSIONS = [
    { name: "notifications", label: "Notifications", options: PRETEND },
    { name: "location", label: "Location", options: REAL },
    { name: "microphone", label: "Microphone", options: REAL }
];

const percent = (share) => `${Math.round(share * 100)}%`;

const HARDWARE = [
    {
        field: "battery",
        label: "Battery",
        options: [
            [{ level: 0.9, charging: true }, "90%, charging"],
            ...[0.6, 0.25, 0.04].map((level) => [
                { level, charging: false },
                percent(level)
            ])
        ]
    },
    {
        field: "placement",
        label: "Lies on",
        options: [
            ["bed", "The bed"],
            ["nightstand", "The nightstand"],
            ["none", "No sensor"]
        ]
    },
    {
        field: "freeBytes",
        label: "Disk",
        options: [
            [8e9, "8 GB free"],
            [0, "Full"]
        ]
    }
];

const PhoneSection = ({ controls }) => {
    const permissions = usePhone(controls.phone, "permissions");
    const brightness = usePhone(controls.phone, "brightness");
    const isVibrating = usePhone(controls.phone, "vibrating");
    const volumes = new Set([0, 0.2, 0.7, 1, usePhone(controls.phone, "mediaVolume")]);

    return (
        <fieldset>
            <legend>Phone</legend>
            {PERMISSIONS.map(({ name, ...choice }) => (
                <Choice
                    key={name}
                    {...choice}
                    value={permissions[name]}
                    onChange={(status) =>
                        controls.setPhone({ permissions: { [name]: status } })
                    }
                />
            ))}
            {HARDWARE.map((choice) => (
                <PhoneChoice key={choice.field} controls={controls} {...choice} />
            ))}
            <PhoneChoice
                controls={controls}
                field="mediaVolume"
                label="Media volume"
                options={[...volumes].sort().map((volume) => [volume, percent(volume)])}
            />
            <span>
                Brightness: {brightness === null ? "the user's own" : percent(brightness)}
                {isVibrating && " · vibrating"}
            </span>
        </fieldset>
    );
};

export default PhoneSection;
