import { useState } from "react";

import DataSection from "./DataSection";
import NotificationSection from "./NotificationSection";
import PanelBar from "./PanelBar";
import PhoneSection from "./PhoneSection";
import TimeSection from "./TimeSection";

import "./panel.css";

const DevPanel = ({ controls }) => {
    const [isOpen, setOpen] = useState(() => window.innerWidth >= 900);

    return (
        <aside className="dev-panel" aria-label="Dev panel">
            <PanelBar
                controls={controls}
                isOpen={isOpen}
                onToggle={() => setOpen(!isOpen)}
            />
            {isOpen && (
                <div className="dev-body">
                    <TimeSection controls={controls} />
                    <DataSection controls={controls} />
                    <PhoneSection controls={controls} />
                    <NotificationSection controls={controls} />
                </div>
            )}
        </aside>
    );
};

export default DevPanel;
