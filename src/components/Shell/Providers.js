import { I18nextProvider } from "react-i18next";
import { Provider } from "react-redux";

import { ServicesContext } from "@/hooks/useServices";

const Providers = ({ app: { store, services }, children }) => (
    <ServicesContext value={services}>
        <Provider store={store}>
            <I18nextProvider i18n={services.i18n}>{children}</I18nextProvider>
        </Provider>
    </ServicesContext>
);

export default Providers;
