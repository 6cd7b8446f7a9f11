import { selectLanguage } from "@/state/selectors/settingsSelectors";

/** Switches language within the dispatch, so that listeners already word things anew. */
export const startLanguageWatch = ({ store, services: { i18n } }) => {
    const follow = () => {
        const language = selectLanguage(store.getState());
        if (language !== i18n.language) i18n.changeLanguage(language);
    };
    follow();
    return store.subscribe(follow);
};
