import { useFocusEffect } from "expo-router";
import { useCallback, useState } from "react";
import { useTranslation } from "react-i18next";
import { useDispatch } from "react-redux";

import Row from "@/components/Shared/Row";
import { useFormat } from "@/hooks/useFormat";
import { measureStorage } from "@/state/actions/storageActions";

const StorageRow = () => {
    const { t } = useTranslation();
    const format = useFormat();
    const dispatch = useDispatch();
    const [used, setUsed] = useState(null);

    useFocusEffect(
        useCallback(() => {
            dispatch(measureStorage()).then(setUsed, () => setUsed({ failed: true }));
        }, [dispatch])
    );

    const describe = ({ failed, records, audio }) =>
        failed
            ? t("profile.storage.failed")
            : t("profile.storage.used", {
                  records: format.bytes(records),
                  audio: format.bytes(audio)
              });

    return (
        <Row
            icon="server-outline"
            title={t("profile.storage.title")}
            detail={used ? describe(used) : t("common.loading")}
        />
    );
};

export default StorageRow;
