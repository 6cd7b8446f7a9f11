import EnergyScreen from "@/components/Energy/EnergyScreen";

export default function Route() {
    return <EnergyScreen />;
}
