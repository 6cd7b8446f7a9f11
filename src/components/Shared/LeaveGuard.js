import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import Confirm from "./Confirm";

/**
 * Asks before a form with unsaved edits is left. It is apart from the form, because the
 * router renders whatever holds a page again at every change of route.
 */
const LeaveGuard = ({ dirty, isReleased }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const [held, setHeld] = useState(null);

    usePreventRemove(dirty, ({ data }) =>
        isReleased() ? navigation.dispatch(data.action) : setHeld(data.action)
    );

    return (
        <Confirm
            destructive
            visible={held !== null}
            title={t("common.discard.title")}
            confirmTitle={t("common.discard.confirm")}
            cancelTitle={t("common.discard.cancel")}
            onCancel={() => setHeld(null)}
            onConfirm={() => {
                setHeld(null);
                navigation.dispatch(held);
            }}
        />
    );
};

export default LeaveGuard;
