import { lruMemoize } from "@reduxjs/toolkit";
import { useSelector } from "react-redux";

import { selectRegion } from "@/state/selectors/settingsSelectors";
import { createFormat } from "@/utils/language/format";

import { useServices } from "./useServices";

const formatFor = lruMemoize((i18n, region) =>
    createFormat(i18n.getFixedT(region.language), region)
);

/** Times, dates and amounts in the user's language and the device's style. */
export const useFormat = () => formatFor(useServices().i18n, useSelector(selectRegion));
