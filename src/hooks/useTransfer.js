import { useEffect, useRef, useState } from "react";
import { useDispatch } from "react-redux";

import { toastShown } from "@/state/actions/toastActions";
import {
    openFile,
    restoreBackup,
    saveImport,
    shareBackup,
    shareSpreadsheet
} from "@/state/actions/transferActions";
import { Refusal } from "@/utils/transfer/refusal";

import { useServices } from "./useServices";

/**
 * Runs one backup, export or import at a time. `view` is null, `{ step, share }` while it
 * works, and then `{ imported }`, `{ backup, preview }` or `{ step, error }`.
 */
export const useTransfer = () => {
    const dispatch = useDispatch();
    const { documents } = useServices();
    const [view, setView] = useState(null);
    const current = useRef(null);

    useEffect(() => () => void (current.current = null), []);

    const run = async (work) => {
        if (current.current) return;
        const job = { step: "reading" };
        const show = (step, share) => {
            if (current.current !== job) throw new Refusal("cancelled");
            job.step = step;
            setView({ step, share });
        };
        current.current = job;
        const outcome = await work(show).catch((error) => ({ step: job.step, error }));
        if (current.current !== job) return;
        current.current = null;
        setView(outcome ?? null);
    };

    const share = (thunk) =>
        run(async (show) => {
            show("writing", 0);
            await dispatch(thunk((done) => show("writing", done)));
        });

    return {
        view,
        backUp: () => share(shareBackup),
        exportNights: () => share(shareSpreadsheet),
        chooseFile: () =>
            run(async (show) => {
                const file = await documents.pick("data");
                if (!file) return null;
                show("reading", 0);
                const opened = await dispatch(
                    openFile(file, (done) => show("reading", done))
                );
                if (!opened.imported) return opened;
                show("saving", 1);
                await dispatch(saveImport(opened.imported));
                return opened;
            }),
        restore: (choice) =>
            run(async (show) => {
                show("saving", 1);
                await dispatch(restoreBackup(view.backup, choice));
                dispatch(toastShown("transfer.restore.done"));
            }),
        /** Also cancels the job, unless it is already saving. */
        close: () => {
            if (current.current?.step === "saving") return;
            current.current = null;
            setView(null);
        }
    };
};
