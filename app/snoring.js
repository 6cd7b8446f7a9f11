import SnoringScreen from "@/components/Sleep/SnoringScreen";

export default function Route() {
    return <SnoringScreen />;
}
