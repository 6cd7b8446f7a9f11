import { useTranslation } from "react-i18next";
import { useDispatch, useSelector } from "react-redux";

import Button from "@/components/Shared/Button";
import { restorePurchase } from "@/state/actions/billingActions";

const RestoreButton = () => {
    const { t } = useTranslation();
    const dispatch = useDispatch();
    const busy = useSelector((state) => state.billing.busy);

    return (
        <Button
            variant="plain"
            title={t("paywall.restore")}
            busy={busy === "restore"}
            disabled={busy !== null}
            onPress={() => dispatch(restorePurchase())}
        />
    );
};

export default RestoreButton;
