import { useTranslation } from "react-i18next";

import Button from "@/components/Shared/Button";
import LeaveGuard from "@/components/Shared/LeaveGuard";
import Screen from "@/components/Shared/Screen";

const EditorFrame = ({ title, invalid, onSave, guard, children }) => {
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
            <LeaveGuard {...guard} />
        </Screen>
    );
};

export default EditorFrame;
