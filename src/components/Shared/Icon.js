import Ionicons from "@expo/vector-icons/Ionicons";

import { colors } from "@/theme";

const Icon = ({ name, size = 24, tone = "text" }) => (
    <Ionicons name={name} size={size} color={colors[tone]} aria-hidden />
);

export default Icon;
