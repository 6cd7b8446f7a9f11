import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useDispatch } from "react-redux";

import Confirm from "@/components/Shared/Confirm";
import Notice from "@/components/Shared/Notice";
import { deleteNights } from "@/state/actions/nightActions";

/** Nights that a free user cannot open are still theirs to export and delete. */
const OlderNights = ({ nights }) => {
    const { t } = useTranslation();
    const dispatch = useDispatch();
    const [asking, setAsking] = useState(false);
    const count = nights.length;

    if (!count) return null;
    return (
        <>
            <Notice
                icon="archive-outline"
                body={t("sleep.older.kept", { count })}
                actions={[
                    {
                        title: t("sleep.older.export"),
                        onPress: () => router.push("/data")
                    },
                    { title: t("common.actions.delete"), onPress: () => setAsking(true) }
                ]}
            />
            <Confirm
                destructive
                visible={asking}
                title={t("sleep.older.question", { count })}
                body={t("sleep.delete.body")}
                confirmTitle={t("common.actions.delete")}
                onCancel={() => setAsking(false)}
                onConfirm={() => {
                    setAsking(false);
                    dispatch(deleteNights(nights.map((night) => night.id)));
                }}
            />
        </>
    );
};

export default OlderNights;
