// The library's whole data set runs to 2499 and costs 0.7 MB. Its own trimmed builds stop
// within a few years, and from then on every summer alarm would be an hour late.
import moment from "moment-timezone/moment-timezone-utils";
import { writeFileSync } from "node:fs";

const YEARS = [1970, 2099];

const { tz } = moment;
// Aliases go in as zones of their own, because a link to a link would not resolve.
const zones = tz.names().map((name) => ({ ...tz.zone(name), name }));
const whole = { version: tz.dataVersion, zones, links: [], countries: [] };

writeFileSync(
    "assets/zones.json",
    `${JSON.stringify(tz.filterLinkPack(whole, ...YEARS), null, 1)}\n`
);
