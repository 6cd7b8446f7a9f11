import { useTranslation } from "react-i18next";

import Button from "@/components/Shared/Button";
import DiscardQuestion from "@/components/Shared/DiscardQuestion";
import Screen from "@/components/Shared/Screen";

const EditorFrame = ({ title, invalid, onSave, question, children }) => {
    const { t } = useTranslation();
    const save = (
        <Button
            large
            variant="primary"
            title={t("common.actions.save")}
            disabled={invalid}
            onPress={onSave}
        />
    );

    return (
        <Screen title={title} back="/" footer={save}>
            {children}
            <DiscardQuestion {...question} />
        </Screen>
    );
};

export default EditorFrame;
