import { useTranslation } from "react-i18next";

import Button from "./Button";
import Sheet from "./Sheet";
import Text from "./Text";

const Confirm = ({
    visible,
    title,
    body,
    confirmTitle,
    cancelTitle,
    destructive,
    busy,
    onConfirm,
    onCancel,
    children
}) => {
    const { t } = useTranslation();
    return (
        <Sheet visible={visible} title={title} onClose={onCancel}>
            {body && <Text tone="muted">{body}</Text>}
            {children}
            <Button
                variant={destructive ? "danger" : "primary"}
                title={confirmTitle}
                busy={busy}
                onPress={onConfirm}
            />
            <Button
                title={cancelTitle ?? t("common.actions.cancel")}
                onPress={onCancel}
            />
        </Sheet>
    );
};

export default Confirm;
