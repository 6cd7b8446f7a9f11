import { useWallTime } from "./useWallTime";

const PanelBar = ({ controls: { clock, phone }, isOpen, onToggle }) => (
    <button className="dev-bar" aria-expanded={isOpen} onClick={onToggle}>
        <b>{isOpen ? "▾" : "▸"} Dev</b>
        {useWallTime(clock, phone)}
    </button>
);

export default PanelBar;
