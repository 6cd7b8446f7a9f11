import { useState } from "react";
import { useTranslation } from "react-i18next";

import Button from "./Button";
import Confirm from "./Confirm";

const DeleteButton = ({ title, question, body, onDelete }) => {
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
                title={title}
                onPress={() => setAsking(true)}
            />
            <Confirm
                destructive
                visible={asking}
                title={question}
                body={body}
                confirmTitle={t("common.actions.delete")}
                onConfirm={confirm}
                onCancel={() => setAsking(false)}
            />
        </>
    );
};

export default DeleteButton;
