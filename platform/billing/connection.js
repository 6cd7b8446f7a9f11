import { ErrorCode, initConnection } from "expo-iap";

import { BillingError } from "@/services/billing";

const CODES = {
    [ErrorCode.UserCancelled]: "cancelled",
    [ErrorCode.DeferredPayment]: "pending",
    [ErrorCode.Pending]: "pending",
    [ErrorCode.ServiceTimeout]: "timeout",
    [ErrorCode.BillingUnavailable]: "unreachable",
    [ErrorCode.ConnectionClosed]: "unreachable",
    [ErrorCode.IapNotAvailable]: "unreachable",
    [ErrorCode.InitConnection]: "unreachable",
    [ErrorCode.NetworkError]: "unreachable",
    [ErrorCode.NotPrepared]: "unreachable",
    [ErrorCode.QueryProduct]: "unreachable",
    [ErrorCode.RemoteError]: "unreachable",
    [ErrorCode.ServiceDisconnected]: "unreachable",
    [ErrorCode.ServiceError]: "unreachable"
};

const toBillingError = (error) =>
    error instanceof BillingError
        ? error
        : new BillingError(CODES[error?.code] ?? "failed", error);

/** Gives `connected(call)`: the call with the store open, and its failures typed. */
export const createConnection = () => {
    let opening = null;

    const open = async () => {
        if (!(await initConnection())) throw new Error("The store is not available");
    };

    return (call) =>
        async (...args) => {
            try {
                await (opening ??= open().catch((error) => {
                    throw new BillingError("unreachable", error);
                }));
                return await call(...args);
            } catch (cause) {
                const error = toBillingError(cause);
                if (error.code === "unreachable") opening = null;
                throw error;
            }
        };
};
