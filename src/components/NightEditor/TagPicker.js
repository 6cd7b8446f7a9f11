import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import Chip from "@/components/Shared/Chip";
import Field from "@/components/Shared/Field";
import Group from "@/components/Shared/Group";
import IconButton from "@/components/Shared/IconButton";
import { TAG_MAX } from "@/utils/model/night";
import { tagName, withTypedTag } from "@/utils/sleep/tags";

const TagPicker = ({ offered, tags, typedTag, onChange }) => {
    const { t } = useTranslation();
    const toggle = (tag) =>
        onChange({
            tags: tags.includes(tag)
                ? tags.filter((kept) => kept !== tag)
                : [...tags, tag]
        });
    const addTyped = () =>
        onChange({ tags: withTypedTag(t, tags, typedTag, offered), typedTag: "" });

    return (
        <>
            <Group row wrap>
                {[...new Set([...offered, ...tags])].map((tag) => (
                    <Chip
                        key={tag}
                        title={tagName(t, tag)}
                        selected={tags.includes(tag)}
                        onPress={() => toggle(tag)}
                    />
                ))}
            </Group>
            <Group row style={styles.own}>
                <Field
                    label={t("sleep.editor.ownTag")}
                    value={typedTag}
                    maxLength={TAG_MAX}
                    returnKeyType="done"
                    onChangeText={(text) => onChange({ typedTag: text })}
                    onSubmitEditing={addTyped}
                    style={styles.field}
                />
                <IconButton
                    icon="add-circle"
                    tone="accent"
                    size={36}
                    label={t("sleep.editor.addTag")}
                    onPress={addTyped}
                />
            </Group>
        </>
    );
};

const styles = StyleSheet.create({ own: { alignItems: "flex-end" }, field: { flex: 1 } });

export default TagPicker;
