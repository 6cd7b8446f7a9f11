import { registerRootComponent } from "expo";

import Root from "@/Root";

import { createPhoneServices } from "./platform";

const services = createPhoneServices();

registerRootComponent(() => <Root services={services} />);
