import { STORE_BEHAVIOURS } from "../../test/services/billing";
import Choice from "./Choice";
import PhoneChoice from "./PhoneChoice";
import TaskButton from "./TaskButton";
import { usePhone } from "./usePhone";

const SAMPLE_COUNTS = [2, 30, 365, 3650];

const DataSection = ({ controls }) => {
    const purchase = usePhone(controls.phone, "purchase");
    const isKnown = usePhone(controls.phone, "purchaseKnown");

    return (
        <fieldset>
            <legend>Data</legend>
            <Choice
                label="Plan"
                value={isKnown && purchase !== null}
                options={[
                    [false, "Free"],
                    [true, "Premium"]
                ]}
                onChange={controls.setPremium}
            />
            <PhoneChoice
                controls={controls}
                field="storeBehaviour"
                label="Store"
                options={STORE_BEHAVIOURS}
            />
            <div className="dev-row">
                <span>Sample nights</span>
                {SAMPLE_COUNTS.map((count) => (
                    <TaskButton
                        key={count}
                        label={`Load ${count} sample nights`}
                        task={() => controls.loadSampleNights(count)}
                    >
                        {count}
                    </TaskButton>
                ))}
            </div>
        </fieldset>
    );
};

export default DataSection;
