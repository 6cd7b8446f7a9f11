import { useTranslation } from "react-i18next";
import { useDispatch, useSelector } from "react-redux";

import Button from "@/components/Shared/Button";
import Text from "@/components/Shared/Text";
import { purchase } from "@/state/actions/billingActions";
import { wordProduct } from "@/utils/premium/productWords";

/** The terms sit on the button, so nobody can confirm without passing them. */
const BuyBar = ({ product }) => {
    const { t } = useTranslation();
    const dispatch = useDispatch();
    const busy = useSelector((state) => state.billing.busy);
    const { terms, action } = wordProduct(t, product);

    return (
        <>
            <Text variant="caption" center>
                {terms}
            </Text>
            <Button
                large
                variant="primary"
                title={action}
                busy={busy === "purchase"}
                disabled={busy !== null}
                onPress={() => dispatch(purchase(product.id))}
            />
        </>
    );
};

export default BuyBar;
