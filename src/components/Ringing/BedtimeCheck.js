import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { useDispatch, useSelector } from "react-redux";

import Button from "@/components/Shared/Button";
import Notice from "@/components/Shared/Notice";
import Sheet from "@/components/Shared/Sheet";
import { checkBedtime } from "@/state/actions/bedtimeCheckActions";
import { selectNow } from "@/state/selectors/deviceSelectors";

import BedtimeProblem from "./BedtimeProblem";

const BedtimeCheck = ({ problems: found, onContinue, onCancel }) => {
    const { t } = useTranslation();
    const dispatch = useDispatch();
    const [problems, setProblems] = useState(found);
    const isClear = problems.length === 0;
    const checkAgain = () => dispatch(checkBedtime()).then(setProblems);

    // The time is read each minute, and on the way back from the system's settings.
    const now = useSelector(selectNow);
    useEffect(() => {
        dispatch(checkBedtime()).then(setProblems);
    }, [dispatch, now]);

    return (
        <Sheet visible title={t("ring.check.title")} onClose={onCancel}>
            {problems.map((problem) => (
                <BedtimeProblem key={problem.name} {...problem} onFixed={checkAgain} />
            ))}
            {isClear ? (
                <Notice
                    role="status"
                    icon="checkmark-circle-outline"
                    title={t("ring.check.clear")}
                />
            ) : (
                <Button
                    variant="primary"
                    title={t("ring.check.again")}
                    onPress={checkAgain}
                />
            )}
            <Button
                variant={isClear ? "primary" : "secondary"}
                title={isClear ? t("common.actions.continue") : t("ring.check.anyway")}
                onPress={onContinue}
            />
        </Sheet>
    );
};

export default BedtimeCheck;
