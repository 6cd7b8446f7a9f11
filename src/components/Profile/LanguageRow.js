import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useDispatch, useSelector } from "react-redux";

import Icon from "@/components/Shared/Icon";
import Row from "@/components/Shared/Row";
import Sheet from "@/components/Shared/Sheet";
import { settingsChanged } from "@/state/actions/settingsActions";
import { LANGUAGES } from "@/utils/language/languages";

const LanguageRow = () => {
    const { t } = useTranslation();
    const dispatch = useDispatch();
    const chosen = useSelector((state) => state.settings.language);
    const [open, setOpen] = useState(false);
    const title = t("profile.language");
    const nameOf = (code) => LANGUAGES[code]?.name ?? t("profile.deviceLanguage");

    const choose = (language) => {
        setOpen(false);
        dispatch(settingsChanged({ language }));
    };

    return (
        <>
            <Row
                icon="language-outline"
                title={title}
                detail={nameOf(chosen)}
                onPress={() => setOpen(true)}
            />
            <Sheet visible={open} title={title} onClose={() => setOpen(false)}>
                <View role="radiogroup" aria-label={title}>
                    {["", ...Object.keys(LANGUAGES)].map((code) => (
                        <Row
                            key={code}
                            role="radio"
                            aria-checked={code === chosen}
                            title={nameOf(code)}
                            right={
                                code === chosen && <Icon name="checkmark" tone="accent" />
                            }
                            onPress={() => choose(code)}
                        />
                    ))}
                </View>
            </Sheet>
        </>
    );
};

export default LanguageRow;
