import Pages from "@/components/Shell/Pages";

export default function Layout() {
    return <Pages />;
}
