import { usePhone } from "./usePhone";
import { wallTime } from "./useWallTime";

const actionsOf = ({ soundId, payload }) =>
    ["open", payload.canSnooze && "snooze", soundId && "stop"].filter(Boolean);

const NotificationSection = ({ controls: { phone, scheduler, setTime } }) => {
    const zone = usePhone(phone, "zone");
    const tray = usePhone(phone, "tray");
    const pending = usePhone(phone, "pending");

    const describe = ({ at, payload }) => (
        <span title={`${payload.title}\n${payload.body}`}>
            {wallTime(at, zone).slice(5, 16)} {payload.kind}
        </span>
    );

    return (
        <>
            <fieldset>
                <legend>Delivered ({tray.length})</legend>
                {tray.map((item) => (
                    <div key={item.id} className="dev-row">
                        {describe(item)}
                        {actionsOf(item).map((action) => (
                            <button
                                key={action}
                                onClick={() => scheduler.tap(action, item)}
                            >
                                {action}
                            </button>
                        ))}
                    </div>
                ))}
            </fieldset>
            <fieldset>
                <legend>Pending ({pending.length})</legend>
                {pending.map((item) => (
                    <div key={item.id} className="dev-row">
                        {describe(item)}
                        <button
                            title="Moves the clock to its time"
                            onClick={() => setTime(item.at)}
                        >
                            fire
                        </button>
                    </div>
                ))}
            </fieldset>
        </>
    );
};

export default NotificationSection;
