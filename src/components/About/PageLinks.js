import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import Row from "@/components/Shared/Row";

import { PAGE_ICONS } from "./pages";

const PageLinks = ({ pages = [...PAGE_ICONS.keys()] }) => {
    const { t } = useTranslation();
    return pages.map((page) => (
        <Row
            key={page}
            icon={PAGE_ICONS.get(page)}
            title={t(`about.${page}.title`)}
            onPress={() => router.push(`/about/${page}`)}
        />
    ));
};

export default PageLinks;
