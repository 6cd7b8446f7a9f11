import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useDispatch } from "react-redux";

import Confirm from "@/components/Shared/Confirm";
import Row from "@/components/Shared/Row";
import { useClipBytes } from "@/hooks/useClipBytes";
import { useFormat } from "@/hooks/useFormat";
import { deleteAllClips } from "@/state/actions/clipActions";
import { CLIPS_MAX_BYTES } from "@/utils/sound/clipFiles";

/** Needs no Premium: recordings of one's own bedroom can always be deleted. */
const ClipStorage = () => {
    const { t } = useTranslation();
    const format = useFormat();
    const dispatch = useDispatch();
    const { bytes, measure } = useClipBytes();
    const [step, setStep] = useState("idle");

    const deleteAll = async () => {
        setStep("deleting");
        await dispatch(deleteAllClips());
        setStep("idle");
        measure();
    };

    return (
        <>
            {bytes > 0 && (
                <Row
                    tone="danger"
                    title={t("sounds.settings.deleteAll")}
                    detail={t("sounds.settings.usage", {
                        used: format.bytes(bytes),
                        limit: format.bytes(CLIPS_MAX_BYTES)
                    })}
                    onPress={() => setStep("asking")}
                />
            )}
            <Confirm
                destructive
                visible={step !== "idle"}
                busy={step === "deleting"}
                title={t("sounds.settings.deleteQuestion")}
                body={t("sounds.settings.deleteBody")}
                confirmTitle={t("common.actions.delete")}
                onConfirm={deleteAll}
                onCancel={() => setStep("idle")}
            />
        </>
    );
};

export default ClipStorage;
