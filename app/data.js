import TransferScreen from "@/components/Transfer/TransferScreen";

export default function Route() {
    return <TransferScreen />;
}
