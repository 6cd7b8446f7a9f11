import TabFrame from "@/components/Shell/TabFrame";

export default function Layout() {
    return <TabFrame />;
}
