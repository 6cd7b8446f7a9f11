import NightEditorScreen from "@/components/NightEditor/NightEditorScreen";

export default function Route() {
    return <NightEditorScreen />;
}
