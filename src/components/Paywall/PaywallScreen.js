import { useLocalSearchParams } from "expo-router";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { useDispatch, useSelector } from "react-redux";

import PageLinks from "@/components/About/PageLinks";
import Button from "@/components/Shared/Button";
import IconButton from "@/components/Shared/IconButton";
import ListCard from "@/components/Shared/ListCard";
import Notice from "@/components/Shared/Notice";
import Screen from "@/components/Shared/Screen";
import { useGoBack } from "@/hooks/useGoBack";
import { loadProducts } from "@/state/actions/billingActions";
import { selectIsPremium } from "@/state/selectors/premiumSelectors";

import Benefits from "./Benefits";
import BuyBar from "./BuyBar";
import Pitch from "./Pitch";
import Products from "./Products";
import RestoreButton from "./RestoreButton";

const PaywallScreen = () => {
    const { t } = useTranslation();
    const dispatch = useDispatch();
    const close = useGoBack();
    const { feature } = useLocalSearchParams();
    const premium = useSelector(selectIsPremium);
    const { products, pending } = useSelector((state) => state.billing);
    const [chosenId, choose] = useState(null);
    const chosen = products?.find(({ id }) => id === chosenId) ?? products?.[0];

    useEffect(() => {
        if (!premium) dispatch(loadProducts());
    }, [dispatch, premium]);

    const done = (
        <Button
            large
            variant="primary"
            title={t("common.actions.done")}
            onPress={close}
        />
    );
    return (
        <Screen
            title={t("paywall.title")}
            right={
                <IconButton
                    icon="close"
                    label={t("common.actions.close")}
                    onPress={close}
                />
            }
            footer={premium ? done : chosen && <BuyBar product={chosen} />}
        >
            <Pitch feature={feature} premium={premium} />
            {pending && (
                <Notice
                    role="status"
                    icon="hourglass-outline"
                    body={t("paywall.pending")}
                />
            )}
            {!premium && <Products chosen={chosen} onChoose={choose} />}
            {!premium && <RestoreButton />}
            <Benefits first={feature} />
            <ListCard>
                <PageLinks pages={["privacy", "terms"]} />
            </ListCard>
        </Screen>
    );
};

export default PaywallScreen;
