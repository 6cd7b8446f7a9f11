import { useTranslation } from "react-i18next";
import { useDispatch, useSelector } from "react-redux";

import Group from "@/components/Shared/Group";
import Notice from "@/components/Shared/Notice";
import Option from "@/components/Shared/Option";
import Spinner from "@/components/Shared/Spinner";
import { loadProducts } from "@/state/actions/billingActions";
import { wordProduct } from "@/utils/premium/productWords";

const Products = ({ chosen, onChoose }) => {
    const { t } = useTranslation();
    const dispatch = useDispatch();
    const { products, productsFailed } = useSelector((state) => state.billing);
    const retry = {
        title: t("common.actions.retry"),
        onPress: () => dispatch(loadProducts())
    };

    if (!products) {
        return productsFailed ? (
            <Notice warning body={t("paywall.unreachable")} actions={[retry]} />
        ) : (
            <Spinner />
        );
    }
    return (
        <Group role="radiogroup" aria-label={t("paywall.title")}>
            {products.map((product) => {
                const { name, offer } = wordProduct(t, product);
                return (
                    <Option
                        key={product.id}
                        title={offer}
                        detail={name}
                        selected={product === chosen}
                        onPress={() => onChoose(product.id)}
                    />
                );
            })}
        </Group>
    );
};

export default Products;
