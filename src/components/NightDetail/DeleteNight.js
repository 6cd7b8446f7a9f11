import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useDispatch } from "react-redux";

import Button from "@/components/Shared/Button";
import Confirm from "@/components/Shared/Confirm";
import { useGoBack } from "@/hooks/useGoBack";
import { deleteNights } from "@/state/actions/nightActions";

const DeleteNight = ({ id }) => {
    const { t } = useTranslation();
    const dispatch = useDispatch();
    const goBack = useGoBack("/sleep");
    const [asking, setAsking] = useState(false);

    return (
        <>
            <Button
                variant="danger"
                icon="trash-outline"
                title={t("sleep.delete.action")}
                onPress={() => setAsking(true)}
            />
            <Confirm
                destructive
                visible={asking}
                title={t("sleep.delete.question")}
                body={t("sleep.delete.body")}
                confirmTitle={t("common.actions.delete")}
                onCancel={() => setAsking(false)}
                onConfirm={() => {
                    goBack();
                    dispatch(deleteNights([id]));
                }}
            />
        </>
    );
};

export default DeleteNight;
