import { useTranslation } from "react-i18next";
import { useDispatch } from "react-redux";

import DeleteButton from "@/components/Shared/DeleteButton";
import { useGoBack } from "@/hooks/useGoBack";
import { deleteNights } from "@/state/actions/nightActions";

const DeleteNight = ({ id }) => {
    const { t } = useTranslation();
    const dispatch = useDispatch();
    const goBack = useGoBack("/sleep");

    return (
        <DeleteButton
            title={t("sleep.delete.action")}
            question={t("sleep.delete.question")}
            body={t("sleep.delete.body")}
            onDelete={() => {
                goBack();
                dispatch(deleteNights([id]));
            }}
        />
    );
};

export default DeleteNight;
