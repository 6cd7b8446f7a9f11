import { useTranslation } from "react-i18next";
import { useDispatch, useSelector } from "react-redux";

import Button from "@/components/Shared/Button";
import Emblem from "@/components/Shared/Emblem";
import ListCard from "@/components/Shared/ListCard";
import Row from "@/components/Shared/Row";
import { requestPermission } from "@/state/actions/deviceActions";
import { selectPermission } from "@/state/selectors/deviceSelectors";

import Step from "./Step";

const POINTS = {
    closed: "alarm-outline",
    buttons: "hand-left-outline",
    only: "shield-checkmark-outline"
};

const NotificationStep = ({ frame, onNext }) => {
    const { t } = useTranslation();
    const dispatch = useDispatch();
    const granted = useSelector(
        (state) => selectPermission(state, "notifications") === "granted"
    );

    const footer = (
        <>
            <Button
                large
                variant="primary"
                title={granted ? t("common.actions.continue") : t("common.banner.allow")}
                onPress={() => dispatch(requestPermission("notifications")).then(onNext)}
            />
            {!granted && (
                <Button variant="plain" title={t("onboarding.later")} onPress={onNext} />
            )}
        </>
    );

    return (
        <Step
            frame={frame}
            picture={<Emblem height={104} />}
            title={t("onboarding.notifications.title")}
            body={t("onboarding.notifications.body")}
            footer={footer}
        >
            <ListCard>
                {Object.entries(POINTS).map(([point, icon]) => (
                    <Row
                        key={point}
                        icon={icon}
                        title={t(`onboarding.notifications.points.${point}`)}
                    />
                ))}
            </ListCard>
        </Step>
    );
};

export default NotificationStep;
