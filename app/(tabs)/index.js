import AlarmScreen from "@/components/Alarm/AlarmScreen";

export default function Route() {
    return <AlarmScreen />;
}
