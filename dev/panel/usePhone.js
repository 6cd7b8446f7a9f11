import { useSyncExternalStore } from "react";

export const usePhone = (phone, field) =>
    useSyncExternalStore(phone.subscribe, () => phone.get()[field]);
