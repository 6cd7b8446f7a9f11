import { useTranslation } from "react-i18next";
import { useDispatch } from "react-redux";

import { useLateSelector } from "@/hooks/useLateSelector";
import { loadHistory } from "@/state/actions/nightActions";
import { selectHistoryStatus } from "@/state/selectors/nightSelectors";

import Button from "./Button";
import Card from "./Card";
import EmptyState from "./EmptyState";
import Spinner from "./Spinner";

/** Holds figures back until every night is read, since part of them would mislead. */
const HistoryGate = ({ children }) => {
    const { t } = useTranslation();
    const dispatch = useDispatch();
    const status = useLateSelector(selectHistoryStatus);

    if (status === "ready") return children;
    if (status === "loading") return <Spinner />;
    return (
        <Card>
            <EmptyState
                icon="warning"
                title={t("common.historyFailed.title")}
                body={t("common.historyFailed.body")}
            >
                <Button
                    title={t("common.actions.retry")}
                    onPress={() => dispatch(loadHistory())}
                />
            </EmptyState>
        </Card>
    );
};

export default HistoryGate;
