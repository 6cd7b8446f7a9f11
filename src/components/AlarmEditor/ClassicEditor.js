import { useTranslation } from "react-i18next";
import { useDispatch } from "react-redux";
import * as v from "valibot";

import Card from "@/components/Shared/Card";
import DeleteButton from "@/components/Shared/DeleteButton";
import Field from "@/components/Shared/Field";
import { useDraft } from "@/hooks/useDraft";
import { useFeature } from "@/hooks/useFeature";
import { useServices } from "@/hooks/useServices";
import { deleteAlarm, saveAlarm } from "@/state/actions/alarmActions";
import { Alarm, LABEL_MAX } from "@/utils/model/alarm";

import DayPicker from "./DayPicker";
import EditorFrame from "./EditorFrame";
import RingOptions from "./RingOptions";

const Edited = v.pick(Alarm, [
    "hour",
    "minute",
    "label",
    "repeatDays",
    "soundId",
    "snoozeMin",
    "gradual"
]);

/** With no `alarm` it makes a new one. Saving switches the alarm on. */
const ClassicEditor = ({ alarm }) => {
    const { t } = useTranslation();
    const dispatch = useDispatch();
    const { TimeInput } = useServices().pickers;
    const { allowed, offer } = useFeature("alarms");
    const { draft, change, field, finish, guard } = useDraft(
        v.parse(Edited, alarm ?? {})
    );

    const save = () => {
        if (!alarm && !allowed) return offer();
        const fields = {
            ...draft,
            id: alarm?.id,
            label: draft.label.trim(),
            enabled: true
        };
        finish(() => dispatch(saveAlarm(fields)));
    };

    return (
        <EditorFrame
            title={alarm ? t("alarm.editor.edit") : t("alarm.editor.new")}
            onSave={save}
            guard={guard}
        >
            <Card>
                <TimeInput
                    large
                    label={t("alarm.editor.time")}
                    minute={draft.hour * 60 + draft.minute}
                    onChange={(time) =>
                        change({ hour: Math.floor(time / 60), minute: time % 60 })
                    }
                />
                <Field
                    label={t("alarm.editor.label")}
                    placeholder={t("alarm.editor.labelHint")}
                    value={draft.label}
                    onChangeText={(label) => change({ label })}
                    maxLength={LABEL_MAX}
                    enterKeyHint="done"
                />
            </Card>
            <DayPicker {...field("repeatDays")} />
            <RingOptions
                sound={field("soundId")}
                gradual={field("gradual")}
                snooze={field("snoozeMin")}
            />
            {alarm && (
                <DeleteButton
                    title={t("alarm.editor.delete")}
                    question={t("alarm.editor.deleteQuestion")}
                    onDelete={() => finish(() => dispatch(deleteAlarm(alarm.id)))}
                />
            )}
        </EditorFrame>
    );
};

export default ClassicEditor;
