import { useTranslation } from "react-i18next";
import { useDispatch, useSelector } from "react-redux";

import Notice from "@/components/Shared/Notice";
import { trackFailureChanged } from "@/state/actions/ringActions";

/** Says why the default tone rang in place of the user's track. */
const TrackFailureNote = () => {
    const { t } = useTranslation();
    const dispatch = useDispatch();
    const failure = useSelector((state) => state.ring.trackFailure);

    if (!failure) return null;
    return (
        <Notice
            warning
            icon="musical-notes-outline"
            title={t("ring.track.title")}
            body={t(`ring.track.${failure}`)}
            actions={[
                {
                    title: t("common.actions.dismiss"),
                    onPress: () => dispatch(trackFailureChanged(null))
                }
            ]}
        />
    );
};

export default TrackFailureNote;
