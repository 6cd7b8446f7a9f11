import "@expo/metro-runtime";

import { registerRootComponent } from "expo";

import Root from "@/Root";

import { createControls } from "./controls";
import DevPanel from "./panel/DevPanel";
import { createDevServices } from "./services";
import { createDevPhone } from "./services/phone";
import { loadSaved } from "./services/saved";

const phone = createDevPhone();
const services = createDevServices(phone);
const controls = createControls(phone, services);
const showsPanel = loadSaved("panel") ?? true;

window.eastsill = controls;

const DevRoot = () => (
    <div className="dev-page">
        <div className="dev-app">
            <Root services={services} onOpen={controls.attach} />
        </div>
        {showsPanel && <DevPanel controls={controls} />}
    </div>
);

registerRootComponent(DevRoot);
