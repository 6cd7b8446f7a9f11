import { useCallback, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import Button from "@/components/Shared/Button";
import Group from "@/components/Shared/Group";
import IconButton from "@/components/Shared/IconButton";
import { useBackButton } from "@/hooks/useBackButton";
import { colors, radius } from "@/theme";

import NightOptions from "./NightOptions";
import StopQuestion from "./StopQuestion";

const NightActions = ({ session }) => {
    const { t } = useTranslation();
    const [sheet, setSheet] = useState(null);
    const askToStop = useCallback(() => setSheet("stop"), []);
    const close = () => setSheet(null);
    useBackButton(askToStop);

    return (
        <Group row gap="m">
            <Button
                variant="ember"
                title={t("night.stop.button")}
                onPress={askToStop}
                style={styles.stop}
            />
            {session.kind === "night" && (
                <IconButton
                    icon="options-outline"
                    size={22}
                    tone="ember"
                    label={t("night.options.title")}
                    onPress={() => setSheet("options")}
                    style={styles.options}
                />
            )}
            {sheet === "options" && <NightOptions onClose={close} />}
            {sheet === "stop" && <StopQuestion session={session} onCancel={close} />}
        </Group>
    );
};

const styles = StyleSheet.create({
    stop: { flex: 1 },
    options: {
        width: 48,
        height: 48,
        borderRadius: radius.round,
        borderWidth: 1,
        borderColor: colors.ember
    }
});

export default NightActions;
