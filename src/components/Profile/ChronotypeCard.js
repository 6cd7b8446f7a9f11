import { useTranslation } from "react-i18next";

import Chronotype from "@/components/Energy/Chronotype";
import Card from "@/components/Shared/Card";
import HistoryGate from "@/components/Shared/HistoryGate";
import PremiumGate from "@/components/Shared/PremiumGate";

const ChronotypeCard = () => {
    const { t } = useTranslation();
    return (
        <PremiumGate feature="chronotype">
            <Card
                icon="partly-sunny"
                title={t("energy.chronotype.title")}
                testID="chronotype"
            >
                <HistoryGate>
                    <Chronotype />
                </HistoryGate>
            </Card>
        </PremiumGate>
    );
};

export default ChronotypeCard;
