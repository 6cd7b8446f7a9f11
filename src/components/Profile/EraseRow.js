import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useDispatch } from "react-redux";

import Confirm from "@/components/Shared/Confirm";
import Row from "@/components/Shared/Row";
import { eraseAllData } from "@/state/actions/storageActions";
import { toastShown } from "@/state/actions/toastActions";

const EraseRow = () => {
    const { t } = useTranslation();
    const dispatch = useDispatch();
    const [stage, setStage] = useState("closed");

    const erase = async () => {
        setStage("erasing");
        try {
            await dispatch(eraseAllData());
            setStage("closed");
            dispatch(toastShown("profile.erase.done"));
            router.navigate("/");
        } catch {
            setStage("asking");
            dispatch(toastShown("profile.erase.failed"));
        }
    };

    return (
        <>
            <Row
                icon="trash-outline"
                tone="danger"
                title={t("profile.erase.title")}
                onPress={() => setStage("asking")}
            />
            <Confirm
                destructive
                visible={stage !== "closed"}
                busy={stage === "erasing"}
                title={t("profile.erase.question")}
                body={t("profile.erase.body")}
                confirmTitle={t("profile.erase.confirm")}
                onConfirm={erase}
                onCancel={() => setStage("closed")}
            />
        </>
    );
};

export default EraseRow;
