import moment from "moment-timezone/moment-timezone";
import { useSyncExternalStore } from "react";

import { dateToDay } from "@/utils/time/calendar";
import { DAY, HOUR, MINUTE } from "@/utils/time/units";
import { instantAt } from "@/utils/time/zone";

import Choice from "./Choice";
import PhoneChoice from "./PhoneChoice";
import TaskButton from "./TaskButton";
import { wallTime } from "./useWallTime";

const STEPS = { "1 min": MINUTE, "10 min": 10 * MINUTE, "1 h": HOUR, "1 day": DAY };
const SPEEDS = [[0, "Held"], [1, "Real time"], ...[10, 60, 600].map((n) => [n, `${n}×`])];

const TimeSection = ({ controls }) => {
    const { clock, phone } = controls;
    const speed = useSyncExternalStore(clock.subscribe, clock.speed);

    // Not a form action, after which React would put the field back to its first value.
    const setTime = (event) => {
        event.preventDefault();
        const [date, hour, minute] = event.target.elements.time.value.split(/[T:]/);
        const { zone } = phone.get();
        controls.setTime(instantAt(dateToDay(date), hour * 60 + Number(minute), zone));
    };

    return (
        <fieldset>
            <legend>Time</legend>
            {Object.entries({ Run: controls.advance, Jump: controls.jump }).map(
                ([verb, move]) => (
                    <div key={verb} className="dev-row">
                        <span>{verb}</span>
                        {Object.entries(STEPS).map(([text, ms]) => (
                            <TaskButton
                                key={text}
                                label={`${verb} ${text}`}
                                task={() => move(ms)}
                            >
                                {text}
                            </TaskButton>
                        ))}
                    </div>
                )
            )}
            <form className="dev-row" onSubmit={setTime}>
                <input
                    required
                    name="time"
                    type="datetime-local"
                    max="2999-12-31T23:59"
                    aria-label="Date and time"
                    defaultValue={wallTime(clock.now(), phone.get().zone).slice(0, 16)}
                />
                <span />
                <button>Set</button>
                <button type="button" onClick={() => controls.setTime(Date.now())}>
                    Now
                </button>
            </form>
            <Choice
                label="Speed"
                value={speed}
                options={SPEEDS}
                onChange={clock.setSpeed}
            />
            <PhoneChoice
                controls={controls}
                field="zone"
                label="Zone"
                options={moment.tz.names()}
            />
        </fieldset>
    );
};

export default TimeSection;
