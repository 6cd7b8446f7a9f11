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
 * Runs one backup, export or import at a time. `view` is null, `{ working: step }` while
 * it works, and then `{ imported }`, `{ backup, preview }` or `{ step, error }`. Progress
 * and later steps go straight to `barRef`, so that they do not redraw the screen.
 */
export const useTransfer = () => {
    const dispatch = useDispatch();
    const { documents } = useServices();
    const [view, setView] = useState(null);
    const current = useRef(null);
    const barRef = useRef(null);

    useEffect(() => () => void (current.current = null), []);

    const run = async (work) => {
        if (current.current) return;
        const job = { step: "reading" };
        const onProgress = (share) => {
            if (current.current !== job) throw new Refusal("cancelled");
            barRef.current?.show({ step: job.step, share });
        };
        const begin = (step) => {
            job.step = step;
            onProgress(0);
            if (!barRef.current) setView({ working: step });
        };
        current.current = job;
        const outcome = await work(begin, onProgress).catch((error) => ({
            step: job.step,
            error
        }));
        if (current.current !== job) return;
        current.current = null;
        setView(outcome ?? null);
    };

    const share = (thunk) =>
        run(async (begin, onProgress) => {
            begin("writing");
            await dispatch(thunk(onProgress));
        });

    return {
        view,
        barRef,
        backUp: () => share(shareBackup),
        exportNights: () => share(shareSpreadsheet),
        chooseFile: () =>
            run(async (begin, onProgress) => {
                const file = await documents.pick("data");
                if (!file) return null;
                begin("reading");
                const opened = await dispatch(openFile(file, onProgress));
                if (!opened.imported) return opened;
                begin("saving");
                await dispatch(saveImport(opened.imported));
                return opened;
            }),
        restore: (choice) =>
            run(async (begin) => {
                begin("saving");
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
