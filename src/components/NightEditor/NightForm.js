import { useMemo, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { useDispatch, useSelector } from "react-redux";

import Button from "@/components/Shared/Button";
import Card from "@/components/Shared/Card";
import Field from "@/components/Shared/Field";
import LeaveGuard from "@/components/Shared/LeaveGuard";
import Screen from "@/components/Shared/Screen";
import Text from "@/components/Shared/Text";
import { useFormat } from "@/hooks/useFormat";
import { useNightDraft } from "@/hooks/useNightDraft";
import { submitNight } from "@/state/actions/nightEditActions";
import { selectNights } from "@/state/selectors/nightSelectors";
import { NOTE_MAX } from "@/utils/model/night";
import { offeredTags, withTypedTag } from "@/utils/sleep/tags";
import { MINUTE } from "@/utils/time/units";

import Fault from "./Fault";
import LossQuestion from "./LossQuestion";
import MomentField from "./MomentField";
import TagPicker from "./TagPicker";

const NightForm = ({ night }) => {
    const { t } = useTranslation();
    const format = useFormat();
    const dispatch = useDispatch();
    const nights = useSelector(selectNights);
    const offered = useMemo(() => offeredTags(nights), [nights]);
    const { draft, zone, span, change, leave, guard } = useNightDraft(night);
    const [fault, setFault] = useState(null);
    const [saving, setSaving] = useState(false);
    const scroller = useRef(null);

    const save = async (acceptsLoss) => {
        setFault(null);
        setSaving(true);
        const note = draft.note.trim();
        const tags = withTypedTag(t, draft.tags, draft.typedTag, offered);
        const found = await dispatch(
            submitNight({ id: night?.id, ...span, note, tags, acceptsLoss })
        );
        if (!found) return leave();
        setSaving(false);
        setFault(found);
        scroller.current?.scrollTo({ y: 0 });
    };

    return (
        <Screen
            back="/sleep"
            title={night ? t("sleep.editor.edit") : t("sleep.editor.add")}
            scrollRef={scroller}
            footer={
                <Button
                    large
                    variant="primary"
                    title={t("common.actions.save")}
                    busy={saving}
                    onPress={() => save(false)}
                />
            }
        >
            <Card>
                {["start", "end"].map((edge) => (
                    <MomentField
                        key={edge}
                        edge={edge}
                        zone={zone}
                        value={draft[edge]}
                        onChange={(value) => {
                            setFault(null);
                            change({ [edge]: value });
                        }}
                    />
                ))}
                {fault?.reason && <Fault fault={fault} />}
                {span.end > span.start && (
                    <Text variant="caption">
                        {t("sleep.editor.length", {
                            duration: format.duration((span.end - span.start) / MINUTE)
                        })}
                    </Text>
                )}
            </Card>
            <Card icon="pricetag" title={t("sleep.detail.notes")}>
                <TagPicker
                    offered={offered}
                    tags={draft.tags}
                    typedTag={draft.typedTag}
                    onChange={change}
                />
                <Field
                    multiline
                    label={t("sleep.editor.note")}
                    value={draft.note}
                    maxLength={NOTE_MAX}
                    onChangeText={(note) => change({ note })}
                />
            </Card>
            {fault?.lost && (
                <LossQuestion
                    lost={fault.lost}
                    onConfirm={() => save(true)}
                    onCancel={() => setFault(null)}
                />
            )}
            <LeaveGuard {...guard} />
        </Screen>
    );
};

export default NightForm;
