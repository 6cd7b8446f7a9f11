import { useTranslation } from "react-i18next";

import Screen from "@/components/Shared/Screen";
import Text from "@/components/Shared/Text";
import { useTransfer } from "@/hooks/useTransfer";

import BackupCard from "./BackupCard";
import ExportCard from "./ExportCard";
import FailureSheet from "./FailureSheet";
import ImportCard from "./ImportCard";
import ImportSheet from "./ImportSheet";
import JobProgress from "./JobProgress";
import RestoreSheet from "./RestoreSheet";

const TransferScreen = () => {
    const { t } = useTranslation();
    const { view, barRef, backUp, exportNights, chooseFile, restore, close } =
        useTransfer();
    const busy = Boolean(view?.working);

    // Progress is no sheet: iOS cannot present one while its picker or share sheet moves.
    return (
        <Screen
            title={t("transfer.title")}
            back="/profile"
            footer={
                busy && (
                    <JobProgress ref={barRef} firstStep={view.working} onCancel={close} />
                )
            }
        >
            <Text tone="muted">{t("transfer.intro")}</Text>
            <BackupCard disabled={busy} onBackUp={backUp} onRestore={chooseFile} />
            <ImportCard disabled={busy} onChoose={chooseFile} />
            <ExportCard disabled={busy} onExport={exportNights} />

            {view?.imported && <ImportSheet {...view.imported} onClose={close} />}
            {view?.backup && (
                <RestoreSheet {...view} onRestore={restore} onClose={close} />
            )}
            {view?.error && <FailureSheet {...view} onClose={close} />}
        </Screen>
    );
};

export default TransferScreen;
