import { useState } from "react";
import { useTranslation } from "react-i18next";

import Button from "@/components/Shared/Button";
import Confirm from "@/components/Shared/Confirm";

const DeleteAlarm = ({ onDelete }) => {
    const { t } = useTranslation();
    const [asking, setAsking] = useState(false);

    const confirm = () => {
        setAsking(false);
        onDelete();
    };

    return (
        <>
            <Button
                variant="danger"
                icon="trash-outline"
                title={t("alarm.editor.delete")}
                onPress={() => setAsking(true)}
            />
            <Confirm
                destructive
                visible={asking}
                title={t("alarm.editor.deleteQuestion")}
                confirmTitle={t("common.actions.delete")}
                onConfirm={confirm}
                onCancel={() => setAsking(false)}
            />
        </>
    );
};

export default DeleteAlarm;
