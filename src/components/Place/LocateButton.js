import { useEffect, useEffectEvent, useState } from "react";
import { useTranslation } from "react-i18next";
import { useDispatch } from "react-redux";

import Button from "@/components/Shared/Button";
import Notice from "@/components/Shared/Notice";
import { useServices } from "@/hooks/useServices";
import { locateMe } from "@/state/actions/placeActions";

const LocateButton = ({ onFound }) => {
    const { t } = useTranslation();
    const dispatch = useDispatch();
    const { device } = useServices();
    const [status, setStatus] = useState(null);

    // In an effect, so that a fix that comes after the screen was left navigates nowhere.
    const finish = useEffectEvent(() => onFound());
    useEffect(() => {
        if (status === "found") finish();
    }, [status]);

    const locate = async () => {
        setStatus("locating");
        setStatus(await dispatch(locateMe()));
    };

    return (
        <>
            <Button
                variant="primary"
                icon="navigate"
                title={t("place.gps.use")}
                busy={status === "locating"}
                onPress={locate}
            />
            {status === "noFix" && <Notice warning body={t("place.gps.noFix")} />}
            {status === "denied" && (
                <Notice
                    warning
                    body={t("place.gps.denied")}
                    actions={[
                        {
                            title: t("common.actions.settings"),
                            onPress: () => device.openSettings("app")
                        }
                    ]}
                />
            )}
        </>
    );
};

export default LocateButton;
