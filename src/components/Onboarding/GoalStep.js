import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import Button from "@/components/Shared/Button";
import Emblem from "@/components/Shared/Emblem";
import Group from "@/components/Shared/Group";
import Option from "@/components/Shared/Option";
import Text from "@/components/Shared/Text";
import { selectSettings } from "@/state/selectors/settingsSelectors";
import { goalChanges } from "@/utils/alarms/goals";
import { GOALS } from "@/utils/model/settings";

import Step from "./Step";

const ICONS = { gentle: "leaf-outline", early: "sunny-outline", consistent: "repeat" };

const GoalStep = ({ frame, draft, setChanges, onNext }) => {
    const { t } = useTranslation();
    const settings = useSelector(selectSettings);

    return (
        <Step
            frame={frame}
            picture={<Emblem height={104} />}
            title={t("onboarding.goal.title")}
            body={t("onboarding.goal.body")}
            footer={
                <Button
                    large
                    variant="primary"
                    title={t("common.actions.continue")}
                    onPress={onNext}
                />
            }
        >
            <Text variant="label" center>
                {t("onboarding.goal.question")}
            </Text>
            <Group role="radiogroup" aria-label={t("onboarding.goal.question")}>
                {GOALS.map((goal) => (
                    <Option
                        key={goal}
                        icon={ICONS[goal]}
                        title={t(`onboarding.goals.${goal}.name`)}
                        detail={t(`onboarding.goals.${goal}.effect`)}
                        selected={draft.goal === goal}
                        onPress={() => setChanges(goalChanges(goal, settings))}
                    />
                ))}
            </Group>
        </Step>
    );
};

export default GoalStep;
