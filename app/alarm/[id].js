import AlarmEditorScreen from "@/components/AlarmEditor/AlarmEditorScreen";

export default function Route() {
    return <AlarmEditorScreen />;
}
