import { useTranslation } from "react-i18next";

import Badge from "@/components/Shared/Badge";
import Card from "@/components/Shared/Card";
import Group from "@/components/Shared/Group";
import Row from "@/components/Shared/Row";
import Text from "@/components/Shared/Text";
import { tagName } from "@/utils/sleep/tags";

const NotesCard = ({ night: { note, tags }, onEdit }) => {
    const { t } = useTranslation();
    const written = note || tags.length > 0;

    return (
        <Card gap="s" testID="night-notes">
            <Row
                icon="pricetag-outline"
                title={written ? t("sleep.detail.notes") : t("sleep.detail.addNote")}
                onPress={onEdit}
            />
            {tags.length > 0 && (
                <Group row wrap gap="xs">
                    {tags.map((tag) => (
                        <Badge key={tag} title={tagName(t, tag)} />
                    ))}
                </Group>
            )}
            {note ? <Text>{note}</Text> : null}
        </Card>
    );
};

export default NotesCard;
