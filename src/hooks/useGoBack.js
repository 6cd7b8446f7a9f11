import { useRouter } from "expo-router";

/** Goes back, or to `home` when a link opened this screen with nothing beneath it. */
export const useGoBack = (home = "/") => {
    const router = useRouter();
    return () => (router.canGoBack() ? router.back() : router.replace(home));
};
